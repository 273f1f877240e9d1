import { accessDenied } from '@lukluk/domain/api/problem';
import { SETUP_STEPS } from '@lukluk/domain/businesses/schemas';
import sql from 'sql-template-tag';
import { countOf } from '../../plumbing/db/fragments.js';
import { dealIsLive, productIsListed } from '../catalog/listing.js';

export async function readDashboard(db, businessId, now) {
  const ofShop = sql`business_id = ${businessId}`;
  const figures = await db.row(sql`
    select p.total_products, p.active_listings,
      ${countOf(sql`categories where ${ofShop}`)} as categories,
      ${countOf(sql`memberships where ${ofShop} and enabled and status = 'active'`)} as staff,
      ${countOf(sql`deals d where ${ofShop} and ${dealIsLive('d', now)}`)} as active_deals,
      ${countOf(sql`quote_requests where ${ofShop} and state = 'submitted'`)} as new_quotes,
      b.logo_url is not null as has_logo, b.hours <> '[]' as has_hours, b.delivery_chosen
    from businesses b, (
      select coalesce(sum(products), 0)::int as total_products,
        coalesce(sum(products) filter (where ${productIsListed('counted')}), 0)::int as active_listings
      from product_counts counted where ${ofShop} and deal_id is null
    ) p
    where b.id = ${businessId}`);
  if (!figures) throw accessDenied();

  const done = {
    logo: figures.hasLogo,
    hours: figures.hasHours,
    delivery: figures.deliveryChosen,
    product: figures.totalProducts > 0,
  };
  return { ...figures, stepsLeft: SETUP_STEPS.filter((step) => !done[step]) };
}
