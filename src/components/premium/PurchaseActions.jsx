import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { PRIVACY_STATEMENT, SUBSCRIPTION_TERMS } from '../../data/legalTexts';
import { formatPrice, getBillingNotice, getProductErrorResult } from '../../domain/billingText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useGetProductQuery } from '../../store/billingEndpoints';
import { purchasePremium, restorePremium } from '../../store/premium';
import LegalText from '../settings/LegalText';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import TextButton from '../ui/TextButton';

export default function PurchaseActions() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const { data: product, error, isFetching, refetch } = useGetProductQuery();
  const [lastResult, setLastResult] = useState(null);
  const [legalDocument, setLegalDocument] = useState(null);
  const productErrorResult = error && !isFetching ? getProductErrorResult(error) : null;
  const result = lastResult ?? productErrorResult;

  const [runStoreRequest, isRequesting] = useAsyncAction(async (createThunk) => {
    setLastResult(null);
    setLastResult(await dispatch(createThunk()));
  }, 'Couldn’t finish that. Try again.');

  function handleRetry() {
    setLastResult(null);
    refetch();
  }

  function renderMainButton() {
    if (isRequesting || isFetching) {
      return (
        <Button title={isRequesting ? 'Waiting for the store…' : 'Getting the price…'} isBusy />
      );
    }
    if (!product) {
      return <Button title="Try again" icon="refresh" onPress={handleRetry} />;
    }
    return (
      <Button
        title={`Subscribe · ${formatPrice(product)}`}
        isDisabled={result?.reason === 'pending'}
        onPress={() => runStoreRequest(purchasePremium)}
      />
    );
  }

  return (
    <Stack gap="md">
      {result?.reason && <Banner {...getBillingNotice(result)} />}
      {renderMainButton()}
      <AppText variant="caption" tone="secondary" isCentered>
        Renews until you cancel in your {billing.getStoreName()} account.
      </AppText>
      <Stack isRow isWrapping style={styles.links}>
        <TextButton
          title="Restore purchases"
          isDisabled={isRequesting}
          onPress={() => runStoreRequest(restorePremium)}
        />
        <TextButton title="Terms" onPress={() => setLegalDocument(SUBSCRIPTION_TERMS)} />
        <TextButton title="Privacy" onPress={() => setLegalDocument(PRIVACY_STATEMENT)} />
      </Stack>
      {legalDocument && (
        <Sheet title={legalDocument.title} onClose={() => setLegalDocument(null)}>
          <LegalText sections={legalDocument.sections} />
        </Sheet>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  links: {
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.sm,
  },
});
