import {
  type CensusFields,
  getCensusAddress,
  type RequiredCensusField,
} from '@shelfroute/core/censusForm';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@shelfroute/core/records/fields';
import { OUTLET_TYPES } from '@shelfroute/core/records/outlet';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/base/Card';
import { ChoiceGroup } from '../../components/base/ChoiceGroup';
import { FieldError } from '../../components/base/FieldError';
import { Text } from '../../components/base/Text';
import { TextField } from '../../components/base/TextField';
import type { CensusDraft } from '../../types/records';
import { FacadePhotoField } from './FacadePhotoField';

interface Props {
  values: CensusDraft;
  missingFields: RequiredCensusField[];
  onChange: (changes: Partial<CensusFields>) => void;
}

export function OutletFields({ values, missingFields, onChange }: Props) {
  const { t } = useTranslation(['census', 'domain', 'media']);
  const getError = (field: RequiredCensusField) =>
    missingFields.includes(field) ? t(`form.missing.${field}`) : undefined;
  const photoError = getError('facadePhoto');
  const typeError = getError('type');

  return (
    <>
      <Card>
        <Text variant="bodyStrong">{t('media:facade.title')}</Text>
        <FacadePhotoField photo={values.facadePhoto} hasError={Boolean(photoError)} />
        {photoError && <FieldError message={photoError} />}
      </Card>
      <Card>
        <TextField
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          value={values.name}
          error={getError('name')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={(name) => onChange({ name })}
        />
        <TextField
          label={t('form.address')}
          value={getCensusAddress(values)}
          error={getError('address')}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          selectTextOnFocus={values.address === null}
          onChangeText={(address) => onChange({ address })}
        />
      </Card>
      <Card>
        <Text variant="bodyStrong">{t('form.type')}</Text>
        {typeError && <FieldError message={typeError} />}
        <ChoiceGroup
          label={t('form.type')}
          options={OUTLET_TYPES.map((value) => ({ value, label: t(`domain:outletType.${value}`) }))}
          selectedValues={values.type ? [values.type] : []}
          onPress={(type) => onChange({ type })}
        />
      </Card>
      <Card>
        <TextField
          label={t('form.contact')}
          value={values.contact_name}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={(contact_name) => onChange({ contact_name })}
        />
        <TextField
          label={t('form.notes')}
          placeholder={t('form.notesPlaceholder')}
          value={values.notes}
          maxLength={MAX_TEXT_LENGTH}
          multiline
          onChangeText={(notes) => onChange({ notes })}
        />
      </Card>
    </>
  );
}
