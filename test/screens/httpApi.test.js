import { countUnreadQuotes } from '@lukluk/domain/quotes/endpoints';
import { createHttpApi } from '../../app/src/api/httpApi';

const mockRequest = jest.fn();
jest.mock('../../app/src/api/sendRequest', () => ({ sendRequest: () => mockRequest() }));

test('a private reply that comes after its user has left counts as lost', async () => {
  let token = 'first';
  const api = createHttpApi({ serverUrl: 'https://lukluk.test', getToken: () => token });
  mockRequest.mockResolvedValue({
    status: 200,
    header: () => null,
    data: { count: 2, messages: 0 },
  });
  expect(await api.call(countUnreadQuotes)).toEqual({ count: 2, messages: 0 });

  const late = api.call(countUnreadQuotes);
  token = 'second';
  await expect(late).rejects.toMatchObject({ code: 'unreachable' });
});
