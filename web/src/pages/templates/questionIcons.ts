import {
  mdiCameraOutline,
  mdiCheckboxMarkedOutline,
  mdiNumeric,
  mdiRadioboxMarked,
  mdiText,
  mdiToggleSwitchOutline,
} from '@mdi/js';
import type { QuestionType } from '@shelfroute/core/records/template';

export const QUESTION_ICONS: Record<QuestionType, string> = {
  text: mdiText,
  number: mdiNumeric,
  yes_no: mdiToggleSwitchOutline,
  single_choice: mdiRadioboxMarked,
  multi_choice: mdiCheckboxMarkedOutline,
  photo: mdiCameraOutline,
};
