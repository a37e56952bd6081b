import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ProFeature } from '../../features/billing';
import type { LegalDocumentId } from '../../features/legal';
import type { Field, Topic } from '../../features/question-bank';

export type TabParams = {
  Home: undefined;
  Practice: undefined;
  Analysis: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;

  SessionSetup: { examId: string };
  QuestionSession: { sessionId: string };
  SessionSummary: { sessionId: string };
  QuestionDetail: {
    /** `chosenIndex` is null when there is no answer to show. */
    answers: { questionId: string; chosenIndex: number | null }[];
    initialIndex: number;
  };

  Paywall: { feature: ProFeature } | undefined;
  Drill: { field: Field; topics?: Topic[] } | undefined;
  ReviewList: undefined;
  ReviewStart: { questionIds: string[] };
  Mission: undefined;
  Reminder: undefined;
  Simulator: undefined;
  SimulatorInstructions: { examId: string };
  SimulatorExam: { sessionId: string };
  SimulatorResult: { sessionId: string };
  FieldAnalysis: { field: Field };

  Settings: undefined;
  Account: undefined;
  DataManagement: undefined;
  DisplaySettings: undefined;
  ExamDate: undefined;
  Glossary: undefined;
  Contact: { questionId: string } | undefined;
  Disclaimer: undefined;
  LegalDocument: { documentId: LegalDocumentId };
  Licenses: undefined;
};

declare global {
  // React Navigation reads the route types from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
