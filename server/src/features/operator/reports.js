import { notFound } from '@lukluk/domain/api/problem';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { oldestFirst, toPageById } from '../../plumbing/db/paging.js';
import { findListedProduct } from '../catalog/products.js';
import { requireListedShop } from '../catalog/shops.js';
import { logAct } from './acts.js';
import { personJson, SHOP_NAME_JSON } from './fragments.js';
import { PRODUCT_COLUMNS } from './products.js';
import { readShops } from './shops.js';

export const REPORTS_PER_USER = { name: 'reports', times: 30, perSeconds: 24 * 3600 };

export async function createReport({ tx, user, body: { shopId, ...fields }, now }) {
  await requireListedShop(tx, shopId, now);
  const product = fields.productId && (await findListedProduct(tx, fields.productId, now));
  if (fields.productId && product?.businessId !== shopId) throw notFound('product');
  const report = {
    ...fields,
    businessId: shopId,
    productName: product && (product.nameEn ?? product.nameFr),
    reporterId: user.id,
    createdAt: now,
  };
  return tx.row(sql`insert into reports ${insertion(report)} returning id`);
}

export async function listOpenReports(db, page) {
  const reports = await db.rows(sql`
    select r.*, ${personJson(sql`r.reporter_id`)} as reporter, (
      select to_json(found) from (select ${PRODUCT_COLUMNS} from products p where id = r.product_id) found
    ) as product
    from reports r where r.closed_at is null ${oldestFirst('r.id', page)}`);
  const shops = keyBy(await readShops(db, map(reports, 'businessId')), 'id');
  const withShops = reports.map((report) => ({ ...report, shop: shops[report.businessId] }));
  return toPageById(withShops, page);
}

/** The shop is not told: it hears only of what the operator did about it. */
export async function closeReport(acting, { reportId }) {
  const { tx, now } = acting;
  const report = await tx.row(sql`
    select r.closed_at, coalesce(r.product_name, '') as subject, ${SHOP_NAME_JSON} as shop
    from reports r join businesses b on b.id = r.business_id
    where r.id = ${reportId} for no key update of r`);
  if (!report) throw notFound('report');
  if (report.closedAt) return;
  await tx.rows(sql`update reports set closed_at = ${now} where id = ${reportId}`);
  await logAct(acting, 'closeReport', report);
}
