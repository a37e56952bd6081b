/**
 * React Native's export conditions plus "node", without which the Gherkin parser loads an ES module.
 *
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["require", "react-native", "node"]}
 */
import { autoBindSteps, loadFeatures } from 'jest-cucumber';
import { defineAnalysisSteps } from './steps/analysisSteps';
import { defineBillingSteps } from './steps/billingSteps';
import { defineContributionSteps } from './steps/contributionSteps';
import { defineDeviceSteps } from './steps/deviceSteps';
import { definePracticeSteps } from './steps/practiceSteps';
import { defineProgressSteps } from './steps/progressSteps';
import { defineReviewSteps } from './steps/reviewSteps';
import { defineSimulatorSteps } from './steps/simulatorSteps';
import { defineSyncSteps } from './steps/syncSteps';
import { failOnConsoleProblems } from './support/failOnConsoleProblems';
import { scenario } from './support/scenario';

const features = loadFeatures(`${__dirname}/features/*.feature`).sort(
  (left, right) => parseInt(left.title, 10) - parseInt(right.title, 10),
);

describe('acceptance check', () => {
  afterEach(() => scenario.releaseResources());
  failOnConsoleProblems();

  autoBindSteps(features, [
    defineAnalysisSteps,
    defineBillingSteps,
    defineContributionSteps,
    defineDeviceSteps,
    definePracticeSteps,
    defineProgressSteps,
    defineReviewSteps,
    defineSimulatorSteps,
    defineSyncSteps,
  ]);
});
