import { SETUP_STEPS } from '@lukluk/domain/businesses/schemas';
import { useTranslation } from 'react-i18next';
import {
  Footnote,
  Icon,
  ListGroup,
  ListRow,
  makeStyles,
  ProgressBar,
  Stack,
  Text,
} from '../../../components/kit';

const DESTINATIONS = {
  logo: { screen: 'Settings' },
  hours: { screen: 'Settings', params: { section: 'hours' } },
  delivery: { screen: 'Delivery' },
  product: { screen: 'Products' },
};

export function SetupSteps({ businessId, stepsLeft }) {
  const { t } = useTranslation('businesses');
  const styles = useStyles();
  const total = SETUP_STEPS.length;
  const done = total - stepsLeft.length;
  return (
    <ListGroup>
      <Stack gap="sm" style={styles.heading}>
        <Stack gap="xxs">
          <Text variant="heading">{t('setup.title')}</Text>
          <Footnote>{t('setup.progress', { done, total })}</Footnote>
        </Stack>
        <ProgressBar label={t('setup.title')} value={done} max={total} />
      </Stack>
      {stepsLeft.map((step) => {
        const { screen, params } = DESTINATIONS[step];
        return (
          <ListRow
            key={step}
            leading={<Icon name="ellipse-outline" size={24} color="outline" />}
            title={t(`setup.${step}`)}
            to={{ screen, params: { businessId, ...params } }}
          />
        );
      })}
    </ListGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({
  heading: { padding: space.lg },
}));
