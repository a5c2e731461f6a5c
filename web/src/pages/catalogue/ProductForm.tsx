import { Alert, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { saveProductContract } from '@shelfroute/core/callables/products';
import { parseCents, toDecimalText } from '@shelfroute/core/money';
import type { Product } from '@shelfroute/core/records/product';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormModal } from '../../components/FormModal';
import { useCallable } from '../../hooks/useCallable';
import { useSchemaValidator } from '../../hooks/useSchemaValidator';
import { useSession } from '../../hooks/useSession';
import { type BarcodeIndex, findOtherProductsWithBarcode } from './sharedBarcodes';

interface ProductFormProps {
  /** Undefined for a new product. */
  product: Product | undefined;
  barcodeIndex: BarcodeIndex;
  onClose: () => void;
}

function toFormValues(product: Product | undefined) {
  const priceCents = product?.price_cents ?? null;
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcode: product?.barcode ?? '',
    unit: product?.unit ?? '',
    external_code: product?.external_code ?? '',
    price: priceCents === null ? '' : toDecimalText(priceCents),
  };
}

export function ProductForm({ product, barcodeIndex, onClose }: ProductFormProps) {
  const { t } = useTranslation(['catalogue', 'common']);
  const { currency, integration_mode } = useSession().organisation;
  const [id] = useState(() => product?.id ?? crypto.randomUUID());
  const validateRequest = useSchemaValidator(saveProductContract.request);
  const save = useCallable(saveProductContract, {
    isErrorInline: true,
    successMessage: (_, { name }) => t('saved', { name }),
    onSuccess: onClose,
  });

  const toRequest = ({ price, ...fields }: ReturnType<typeof toFormValues>) => ({
    ...fields,
    id,
    active: product?.active ?? true,
    price_cents: parseCents(price),
  });
  const form = useForm({
    initialValues: toFormValues(product),
    validate: (values) => ({
      ...validateRequest(toRequest(values)),
      price:
        values.price.trim() !== '' && parseCents(values.price) === null ? t('invalidPrice') : null,
    }),
  });
  const [sharingProduct] = findOtherProductsWithBarcode(barcodeIndex, {
    id,
    barcode: form.values.barcode,
  });

  return (
    <FormModal
      title={t(product ? 'edit' : 'create')}
      size="lg"
      submitLabel={t('common:action.save')}
      isDirty={form.isDirty()}
      isPending={save.isPending}
      error={save.error}
      onSubmit={form.onSubmit((values) => save.mutate(toRequest(values)))}
      onClose={onClose}
    >
      {product && integration_mode !== 'none' && <Alert role="note">{t('integrationNote')}</Alert>}
      <TextInput label={t('field.name')} required data-autofocus {...form.getInputProps('name')} />
      <Group align="flex-start" grow>
        <TextInput label={t('field.sku')} {...form.getInputProps('sku')} />
        <TextInput label={t('field.barcode')} {...form.getInputProps('barcode')} />
      </Group>
      {sharingProduct && (
        <Alert color="warning" role="status">
          {t('sharedWarning', { name: sharingProduct.name })}
        </Alert>
      )}
      <Group align="flex-start" grow>
        <TextInput
          label={t('field.price', { currency })}
          description={t('priceHint')}
          inputMode="decimal"
          {...form.getInputProps('price')}
        />
        <TextInput
          label={t('field.unit')}
          placeholder={t('unitPlaceholder')}
          {...form.getInputProps('unit')}
        />
      </Group>
      <TextInput
        label={t('field.external_code')}
        description={t('codeHint')}
        {...form.getInputProps('external_code')}
      />
    </FormModal>
  );
}
