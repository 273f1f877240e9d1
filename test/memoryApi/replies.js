import { notFound } from '@lukluk/domain/api/problem';

export const onePage = (items) => ({ items, nextCursor: null });

export function byId(items, id) {
  const found = items.find((item) => item.id === id);
  if (!found) throw notFound();
  return found;
}

export const nextId = (items) => String(Math.max(0, ...items.map(({ id }) => Number(id))) + 1);

export function counted(category, products) {
  const own = products.filter(({ categoryId }) => categoryId === category.id);
  const [photo = null] = own.flatMap(({ imageUrls }) => imageUrls);
  return { ...category, productCount: own.length, tileImageUrl: category.imageUrl ?? photo };
}
