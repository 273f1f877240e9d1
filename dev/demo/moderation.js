/** Verifies two of the demo's shops, and leaves the operator a report to read. */
export async function seedModeration({ people: { operator, shopper }, shops }) {
  for (const slug of ['banyan-hardware', 'lagoon-grocer']) {
    await operator.patch(`/operator/shops/${shops[slug].id}`, {
      verified: true,
      reason: 'Business licence seen',
    });
  }
  await shopper.post('/reports', {
    shopId: shops['reef-supplies'].id,
    reason: 'wrong',
    text: 'The gate was locked on Tuesday morning, though the page said open.',
  });
}
