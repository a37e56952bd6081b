import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FieldAnalysisScreen } from '../../features/analysis';
import { PaywallScreen, requirePro } from '../../features/billing';
import { ContactScreen } from '../../features/contact';
import { DrillScreen } from '../../features/drill';
import { GlossaryScreen } from '../../features/glossary';
import {
  DisclaimerScreen,
  LegalDocumentScreen,
  LicensesScreen,
} from '../../features/legal';
import { MissionScreen, ReminderScreen } from '../../features/mission';
import { SessionSetupScreen } from '../../features/practice';
import { DisplaySettingsScreen } from '../../features/question-bank';
import {
  QuestionDetailScreen,
  QuestionSessionScreen,
  SessionSummaryScreen,
} from '../../features/question-session';
import { ReviewListScreen, ReviewStartScreen } from '../../features/review';
import {
  AccountScreen,
  DataManagementScreen,
  ExamDateScreen,
  SettingsScreen,
} from '../../features/settings';
import {
  SimulatorExamScreen,
  SimulatorInstructionsScreen,
  SimulatorResultScreen,
  SimulatorScreen,
} from '../../features/simulator';
import type { StackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

// Pro is checked at the route, so no shortcut or notification can bypass the paywall.
// QuestionSession and SessionSummary check it themselves, by the session's mode.
const PRO_SCREENS = {
  Drill: requirePro('drill', DrillScreen),
  ReviewList: requirePro('review', ReviewListScreen),
  ReviewStart: requirePro('review', ReviewStartScreen),
  Mission: requirePro('mission', MissionScreen),
  Reminder: requirePro('mission', ReminderScreen),
  Simulator: requirePro('simulator', SimulatorScreen),
  Instructions: requirePro('simulator', SimulatorInstructionsScreen),
  Exam: requirePro('simulator', SimulatorExamScreen),
  Result: requirePro('simulator', SimulatorResultScreen),
  FieldAnalysis: requirePro('analysis', FieldAnalysisScreen),
};

// On iOS 26 a sideways swipe anywhere goes back, which would close the question.
const QUESTION_OPTIONS = { fullScreenGestureEnabled: false };

/** No route is a native modal, because one would cover the toast. */
export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />

      <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
      <Stack.Screen
        name="QuestionSession"
        component={QuestionSessionScreen}
        options={QUESTION_OPTIONS}
      />
      <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />

      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="Drill" component={PRO_SCREENS.Drill} />
      <Stack.Screen name="ReviewList" component={PRO_SCREENS.ReviewList} />
      <Stack.Screen name="ReviewStart" component={PRO_SCREENS.ReviewStart} />
      <Stack.Screen name="Mission" component={PRO_SCREENS.Mission} />
      <Stack.Screen name="Reminder" component={PRO_SCREENS.Reminder} />
      <Stack.Screen name="Simulator" component={PRO_SCREENS.Simulator} />
      <Stack.Screen
        name="SimulatorInstructions"
        component={PRO_SCREENS.Instructions}
      />
      <Stack.Screen
        name="SimulatorExam"
        component={PRO_SCREENS.Exam}
        options={QUESTION_OPTIONS}
      />
      <Stack.Screen name="SimulatorResult" component={PRO_SCREENS.Result} />
      <Stack.Screen
        name="FieldAnalysis"
        component={PRO_SCREENS.FieldAnalysis}
      />

      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DataManagement" component={DataManagementScreen} />
      <Stack.Screen name="DisplaySettings" component={DisplaySettingsScreen} />
      <Stack.Screen name="ExamDate" component={ExamDateScreen} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
