import { getIn } from 'formik';
import { isValidElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import { Button, Checkbox, Footnote, makeStyles, Notice, Row, Stack, Text } from '../kit';

const LONGEST_SHORT_TEXT = 40;

function Value({ shown }) {
  const { t } = useTranslation();
  if (isValidElement(shown)) return shown;
  if ((shown ?? '') === '') return <Text color="muted">{t('form.empty')}</Text>;
  const text = typeof shown === 'boolean' ? t(shown ? 'form.on' : 'form.off') : String(shown);
  return <Text variant={text.length > LONGEST_SHORT_TEXT ? 'small' : 'strong'}>{text}</Text>;
}

/** One side's value, over the button that chooses it. */
function Version({ whose, shown, ...button }) {
  const styles = useStyles();
  return (
    <Stack role="group" aria-label={whose} gap="xs" style={styles.version}>
      <Footnote>{whose}</Footnote>
      <ScrollView tabIndex={0} style={styles.value}>
        <Value shown={shown} />
      </ScrollView>
      <Button small {...button} />
    </Stack>
  );
}

/** Asks about the fields that both the user and someone else changed, one at a time. */
export function Dispute({ form: { merging, traits, values, initialValues } }) {
  const { t } = useTranslation();
  const [isForAll, setForAll] = useState(false);
  // The question needs the room that a phone's keyboard takes.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const [first, ...others] = merging.disputes;
  const [path] = first;
  const { label = t('form.otherField'), show = (value) => value } = traits.of(path) ?? {};
  const shownIn = (version) => show(getIn(version, path), version);
  const isLast = isForAll || others.length === 0;
  const choose = (side) => () => merging.settle(isForAll ? merging.disputes : [first], side);

  return (
    <>
      <Notice tone="warning" message={t('errors.stale_version')} />
      <Text variant="strong" numberOfLines={2} aria-live="polite">
        {typeof label === 'function' ? label(path.split('.').at(-1)) : label}
      </Text>
      <Row align="stretch">
        <Version
          needsNetwork
          whose={t('form.mine')}
          shown={shownIn(values)}
          label={t(isLast ? 'form.saveMine' : 'form.keepMine')}
          onPress={choose('mine')}
        />
        <Version
          variant="secondary"
          whose={t('form.theirs')}
          shown={shownIn(initialValues)}
          label={t('form.loadTheirs')}
          onPress={choose('theirs')}
        />
      </Row>
      {others.length > 0 && (
        <Checkbox
          label={t('form.sameForOthers', { count: others.length })}
          value={isForAll}
          onChange={setForAll}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  version: {
    flex: 1,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.md,
  },
  value: { maxHeight: 132 },
}));
