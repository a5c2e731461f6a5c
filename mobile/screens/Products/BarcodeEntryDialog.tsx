import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/base/Button';
import { Dialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { TextField } from '../../components/base/TextField';
import { spacing } from '../../constants/theme';

const MAX_BARCODE_LENGTH = 80;

interface Props {
  /** The last submitted barcode, if no product has it. */
  unknownBarcode?: string;
  onSubmit: (barcode: string) => void;
  onDismiss: () => void;
  /** Rendered under the field. */
  children?: ReactNode;
}

export function BarcodeEntryDialog({ unknownBarcode, onSubmit, onDismiss, children }: Props) {
  const { t } = useTranslation(['scanner', 'common']);
  const [text, setText] = useState('');
  // Code 128 can hold letters.
  const [isNumeric, setIsNumeric] = useState(true);
  // Digits are printed under a barcode in groups.
  const barcode = isNumeric ? text.replace(/\s/g, '') : text.trim();

  function submitBarcode() {
    if (barcode) onSubmit(barcode);
  }

  return (
    <Dialog isVisible title={t('typeCode')} message={t('typeCodeHint')} onDismiss={onDismiss}>
      <TextField
        // An open keyboard does not follow a change of `inputMode`.
        key={String(isNumeric)}
        label={t('barcode')}
        defaultValue={text}
        error={barcode === unknownBarcode ? t('notFound') : undefined}
        onChangeText={setText}
        onSubmitEditing={submitBarcode}
        submitBehavior="submit"
        inputMode={isNumeric ? 'numeric' : 'text'}
        enterKeyHint="search"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        maxLength={MAX_BARCODE_LENGTH}
        trailing={
          <IconButton
            icon={isNumeric ? 'alphabetical-variant' : 'numeric'}
            label={t(isNumeric ? 'useLetters' : 'useDigits')}
            color="primary"
            onPress={() => setIsNumeric(!isNumeric)}
          />
        }
      />
      {children}
      <View style={styles.actions}>
        <Button variant="text" label={t('common:cancel')} onPress={onDismiss} />
        <Button
          label={t('find')}
          isDisabled={barcode === ''}
          onPress={submitBarcode}
          style={styles.submit}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  submit: { flex: 1 },
});
