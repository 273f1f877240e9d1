import * as api from '@lukluk/domain/quotes/endpoints';

export const quotesHandlers = () => [[api.countUnreadQuotes, () => ({ count: 0 })]];
