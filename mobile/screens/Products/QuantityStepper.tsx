import { MAX_QUANTITY } from '@shelfroute/core/records/fields';
import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from '../../components/base/IconButton';
import { colors, fontFamilies, fontSizes, radii, sizes } from '../../constants/theme';

const MAX_QUANTITY_LENGTH = String(MAX_QUANTITY).length;

interface Props extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  productName: string;
  /** Null while the field is empty. */
  quantity: number | null;
  onChange: (quantity: number | null) => void;
  /** Replaces the minus button with a delete button at 0. */
  onRemove?: () => void;
  isWide?: boolean;
}

/** An integer from 0 to `MAX_QUANTITY`, typed or stepped. */
export function QuantityStepper({
  productName,
  quantity,
  onChange,
  onRemove,
  isWide,
  ...inputProps
}: Props) {
  const { t } = useTranslation('visit');
  const [isFocused, setIsFocused] = useState(false);
  // Shown instead of `quantity` while typing, because a saved quantity arrives one render late.
  const [typedText, setTypedText] = useState<string | null>(null);
  // For the same reason, a step starts from the last reported quantity: taps can outpace renders.
  const latestQuantityRef = useRef(quantity);
  useLayoutEffect(() => {
    latestQuantityRef.current = quantity;
  }, [quantity]);

  function reportQuantity(newQuantity: number | null) {
    latestQuantityRef.current = newQuantity;
    onChange(newQuantity);
  }

  function handleChangeText(text: string) {
    if (!/^\d*$/.test(text)) return;
    setTypedText(text);
    reportQuantity(text === '' ? null : Number(text));
  }

  function handleStep(step: number) {
    setTypedText(null);
    const steppedQuantity = (latestQuantityRef.current ?? 0) + step;
    reportQuantity(Math.min(MAX_QUANTITY, Math.max(0, steppedQuantity)));
  }

  function handleBlur() {
    setIsFocused(false);
    setTypedText(null);
  }

  return (
    <View style={[styles.stepper, isFocused && styles.focused]}>
      {onRemove && quantity === 0 ? (
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('products.removeProduct', { productName })}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="minus"
          color="primary"
          label={t('products.decrease', { productName })}
          isDisabled={quantity === 0}
          onPress={() => handleStep(-1)}
        />
      )}
      <TextInput
        aria-label={t('products.quantityOf', { productName })}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={MAX_QUANTITY_LENGTH}
        maxFontSizeMultiplier={1.15}
        placeholder={isWide ? undefined : t('products.quantityPlaceholder')}
        placeholderTextColor={colors.muted}
        selectTextOnFocus
        value={typedText ?? String(quantity ?? '')}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, quantity === null && styles.emptyInput, isWide && styles.wideInput]}
        {...inputProps}
      />
      <IconButton
        icon="plus"
        color="primary"
        label={t('products.increase', { productName })}
        isDisabled={quantity === MAX_QUANTITY}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.primary },
  input: {
    width: 60,
    // The digits may use the padding of the neighbouring buttons.
    marginHorizontal: -8,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.semiBold,
    fontSize: fontSizes.md,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { fontFamily: fontFamilies.regular },
  wideInput: { flexGrow: 1, minHeight: sizes.button, fontSize: fontSizes.xl },
});
