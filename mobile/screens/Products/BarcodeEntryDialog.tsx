import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { Dialog } from '../../components/base/Dialog';
import { IconButton } from '../../components/base/IconButton';
import { TextField } from '../../components/base/TextField';

const MAX_BARCODE_LENGTH = 80;

interface Props {
  onSubmit: (barcode: string) => void;
  onDismiss: () => void;
}

export function BarcodeEntryDialog({ onSubmit, onDismiss }: Props) {
  const { t } = useTranslation('scanner');
  const [text, setText] = useState('');
  // Code 128 can hold letters.
  const [isNumeric, setIsNumeric] = useState(true);

  function submitBarcode() {
    // Digits are printed under a barcode in groups.
    const barcode = isNumeric ? text.replace(/\s/g, '') : text.trim();
    if (barcode) onSubmit(barcode);
  }

  return (
    <Dialog isVisible title={t('typeCode')} message={t('typeCodeHint')} onDismiss={onDismiss}>
      <TextField
        // An open keyboard does not follow a change of `inputMode`.
        key={String(isNumeric)}
        label={t('barcode')}
        defaultValue={text}
        onChangeText={setText}
        onSubmitEditing={submitBarcode}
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
      <Button label={t('find')} isDisabled={text.trim() === ''} onPress={submitBarcode} />
    </Dialog>
  );
}
