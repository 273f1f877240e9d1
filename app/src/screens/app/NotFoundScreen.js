import { notFound } from '@lukluk/domain/api/problem';
import { ErrorState, Screen } from '../../components/kit';

export function NotFoundScreen() {
  return (
    <Screen>
      <ErrorState error={notFound()} />
    </Screen>
  );
}
