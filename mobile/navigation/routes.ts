import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MediaTarget, ViewableMedia } from '../types/media';
import type { ProductStep, TaskPeriod } from '../types/records';

export type TabParamList = {
  Today: undefined;
  Outlets: undefined;
  Census: undefined;
  Sync: undefined;
  ReviewVisits: undefined;
  Statistics: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  OtherDays: { period: TaskPeriod };
  TaskDetail: { taskId: string };
  StartUnplannedVisit: { outletId: string };
  Visit: { visitId: string };
  Questionnaire: { visitId: string; showsErrors?: boolean };
  Stock: { visitId: string };
  Order: { visitId: string };
  OrderSummary: { visitId: string };
  Scanner: { visitId: string; step: ProductStep };
  NotPossible: { visitId: string };

  Media: { visitId: string };
  Camera: { target: MediaTarget; mode: 'photo' | 'video' };
  FacadeCamera: undefined;
  AudioRecorder: { visitId: string };
  MediaViewer: { items: ViewableMedia[]; initialIndex: number; openVisitId?: string };
  PinSetup: { action: 'create' | 'change' | 'remove' };

  OutletHistory: { outletId: string };
  PastVisit: { visitId: string };
  NewOutlet: undefined;
  ReviewVisit: { visitId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation reads the types of `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
