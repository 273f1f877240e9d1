import { newQuestion } from '@lukluk/domain/quotes/inputs';
import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../../../components/catalog/hooks';
import { ProductPicture } from '../../../components/catalog/ProductPicture';
import { Form, NumberField, SubmitButton, TextField, useForm } from '../../../components/form';
import {
  Footnote,
  hasContent,
  ListGroup,
  ListRow,
  makeStyles,
  PlaceholderScreen,
  Screen,
  ShopTheme,
  toast,
} from '../../../components/kit';
import { useSender } from '../../../components/quotes/useSender';
import { useProduct } from '../../../services/catalog';
import { useAskAboutProduct } from '../../../services/quotes';

function Question({ product }) {
  const { t } = useTranslation('quotes');
  const styles = useStyles();
  const navigation = useNavigation();
  const nameOf = useNameOf();
  const { whenReady, contactSheet } = useSender();
  const { mutateAsync: ask } = useAskAboutProduct(product.id);
  const shop = product.shop.name;
  const form = useForm({
    schema: newQuestion,
    initialValues: { text: '', qty: '1' },
    draftKey: `question/${product.id}`,
    namespace: 'quotes',
    async onSubmit(question) {
      const request = await ask(question);
      toast(t('question.sent', { shop }));
      navigation.replace('Quote', { requestId: request.id });
    },
  });

  const send = (
    <SubmitButton
      form={form}
      label={t('question.send')}
      onPress={() => whenReady(form.submitForm)}
    />
  );
  return (
    <Screen title={t('question.title')} width="narrow" footer={send}>
      <ListGroup>
        <ListRow
          leading={<ProductPicture product={product} size="thumb" style={styles.picture} />}
          title={nameOf(product)}
          subtitle={shop}
        />
      </ListGroup>
      <Form form={form}>
        <TextField
          multiline
          autoFocus
          name="text"
          label={t('question.text')}
          placeholder={t('question.placeholder')}
          maxLength={MAX_MESSAGE_LENGTH}
        />
        <NumberField name="qty" label={t('question.qty')} />
      </Form>
      <Footnote>{t('question.how', { shop })}</Footnote>
      {contactSheet}
    </Screen>
  );
}

export function AskAboutProductScreen({ route }) {
  const { t } = useTranslation('quotes');
  const query = useProduct(route.params.productId);
  if (!hasContent(query)) {
    return <PlaceholderScreen query={query} title={t('question.title')} width="narrow" />;
  }
  return (
    <ShopTheme shop={query.data.shop}>
      <Question product={query.data} />
    </ShopTheme>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  picture: { width: 48, height: 48, borderRadius: radius.sm },
}));
