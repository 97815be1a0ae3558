import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Media } from '@toeboard/shared';
import type { ActionTotal } from '../screens/insights/insightTotals';
import type { DraftMedia } from '../store';

export type TabParamList = {
  Dashboard: undefined;
  Records: undefined;
  Inspections: undefined;
  Sync: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewReport: undefined;
  ReportForm: { draftId: string };
  ReportDetail: { reportId: string };
  ReportAnswers: { reportId: string };
  ReportMedia: { draftId: string };
  RecordList: { list: 'open_actions' | 'approvals' | 'due_inspections' };
  ActionForm: { draftId: string };
  ActionDetail: { actionId: string };
  ActionEdit: { actionId: string };
  ActionCompletion: { draftId: string };
  InspectionDetail: { inspectionId: string };
  InspectionRun: { draftId: string };
  /** The Sync tab's content, for a reminder that opens it on top of another screen. */
  SyncQueue: undefined;
  Insights: undefined;
  InsightsActions: { total: ActionTotal; siteId: string | null };
  ChangePassword: undefined;
  Camera: { draftId: string };
  DraftMediaViewer: { draftId: string; initialIndex: number };
  RecordMediaViewer: { media: Media[]; initialIndex: number };
  PhotoMarkup: { draftId: string; photo: DraftMedia };
};

/** The arguments of `navigation.navigate`: a screen's name and its parameters. */
export type StackRoute<Name extends keyof RootStackParamList = keyof RootStackParamList> =
  Name extends unknown ? [Name, RootStackParamList[Name]] : never;

export type RootStackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootStackScreenProps<'Tabs'>
>;

// React Navigation reads this global interface to type `useNavigation()`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
