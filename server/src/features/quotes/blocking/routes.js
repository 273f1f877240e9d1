import * as api from '@lukluk/domain/quotes/blocking/endpoints';
import { route } from '../../../plumbing/http/route.js';
import { inRequestsShop } from '../participants.js';
import { liftBlock, listBlocks } from './blockedSenders.js';
import { blockSender } from './blockSender.js';

export const blockingRoutes = ({ db, settings }) => [
  route(api.blockSender, (call) => blockSender({ db, settings }, call), inRequestsShop(db)),
  route(api.listBlockedSenders, ({ params }) => listBlocks(db, params.businessId)),
  route(api.unblockSender, ({ params }) => liftBlock(db, params)),
];
