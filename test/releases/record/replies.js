async function readAsGuest(read) {
  for (const { id, slug } of await read('/shops')) {
    await read(`/shops/${slug}`);
    await read(`/shops/${id}/categories`);
    for (const product of await read(`/shops/${id}/products`)) {
      await read(`/products/${product.id}`);
    }
  }
  await read('/deals');
}

async function readAsUser(read) {
  for (const path of ['/me', '/me/invitations', '/me/unread-quotes', '/quote-requests']) {
    await read(path);
  }
  for (const { id } of await read('/comparisons')) await read(`/comparisons/${id}`);
  for (const { id, role } of await read('/me/businesses')) {
    if (role !== 'owner') continue;
    const lists = [
      'members',
      'categories',
      'products',
      'deals',
      'quote-requests',
      'translation-jobs',
    ];
    for (const list of lists) await read(`/businesses/${id}/${list}`);
  }
}

/** Every stored document as the API gives it, by caller and then by path. */
export async function recordReplies(server, people) {
  const replies = {};
  for (const [caller, client] of Object.entries({ guest: server.guest, ...people })) {
    replies[caller] = {};
    await (client.token ? readAsUser : readAsGuest)(async (path) => {
      replies[caller][path] = await client.get(path);
      return replies[caller][path].items;
    });
  }
  return replies;
}
