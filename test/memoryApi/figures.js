import { reportGuestActivity, reportUserActivity } from '@lukluk/domain/figures/activity';
import { getDealFigures, getShopFigures } from '@lukluk/domain/figures/endpoints';

export function figuresHandlers(data) {
  data.acts = [];
  data.figures = {
    visits: 0,
    calls: 0,
    requests: 0,
    acceptedVt: 0,
    days: [],
    products: [],
    missedSearches: [],
  };

  function keepActs({ body }) {
    data.acts.push(...body.acts);
  }

  return [
    [reportGuestActivity, keepActs],
    [reportUserActivity, keepActs],
    [getShopFigures, () => data.figures],
    [getDealFigures, () => data.figures],
  ];
}
