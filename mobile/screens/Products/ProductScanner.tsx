import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { DarkScreen } from '../../components/media/DarkScreen';
import { PermissionGate } from '../../components/media/PermissionGate';
import { TorchButton } from '../../components/media/TorchButton';
import { Viewfinder } from '../../components/media/Viewfinder';
import { spacing } from '../../constants/theme';
import { useProductScan } from '../../hooks/useProductScan';
import { useLoadStatus } from '../../hooks/useSync';
import type { LocalProduct } from '../../types/records';
import { BarcodeEntryDialog } from './BarcodeEntryDialog';
import { ProductPickerDialog } from './ProductPickerDialog';
import { ScanFrame } from './ScanFrame';

interface Props {
  title: string;
  subtitle?: string;
  /** Ignores barcodes, while the camera keeps running so that scanning resumes without a delay. */
  isPaused: boolean;
  /** Shown over the picture while the scanner waits for a barcode. */
  notice?: ReactNode;
  onProduct: (product: LocalProduct) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A full-screen scanner that reports one catalogue product per scan. */
export function ProductScanner(props: Props) {
  const { title, subtitle, isPaused, notice, onProduct, onClose, children } = props;
  const { t } = useTranslation(['scanner', 'common', 'visit']);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { hasCatalogue } = useLoadStatus();
  const { state, ...scan } = useProductScan(isPaused, onProduct);

  const catalogueWarning = !hasCatalogue && (
    <Banner
      tone="warning"
      icon="cloud-download-outline"
      message={t('visit:products.catalogueIncomplete')}
    />
  );
  const footer = (
    <>
      <Button
        label={t('typeCode')}
        icon="keyboard-outline"
        variant="secondary"
        onPress={scan.startTyping}
      />
      <Button label={t('common:done')} onPress={onClose} />
    </>
  );

  return (
    <DarkScreen
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={footer}
    >
      <PermissionGate name="camera" message={t('cameraPurpose')} isOnDark>
        <Viewfinder mode="photo" isTorchOn={isTorchOn} onBarcode={scan.handleDetection}>
          <ScanFrame hint={t('hint')} />
        </Viewfinder>
      </PermissionGate>
      {state.type === 'scanning' && !isPaused && <View style={styles.notice}>{notice}</View>}
      {state.type === 'unknown' && (
        <View role="alert" style={styles.notice}>
          <Banner tone="error" icon="barcode-off" title={t('notFound')} message={state.barcode} />
          {catalogueWarning}
        </View>
      )}
      {state.type === 'typing' && (
        <BarcodeEntryDialog
          unknownBarcode={state.unknownBarcode}
          onSubmit={scan.lookUpBarcode}
          onDismiss={scan.resumeScanning}
        >
          {catalogueWarning}
        </BarcodeEntryDialog>
      )}
      {state.type === 'picking' && (
        <ProductPickerDialog
          barcode={state.barcode}
          products={state.products}
          onPick={scan.selectProduct}
          onDismiss={scan.resumeScanning}
        />
      )}
      {children}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    gap: spacing.sm,
  },
});
