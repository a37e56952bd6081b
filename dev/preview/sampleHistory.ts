// /sample-history.html: adds four weeks of invented answers, then opens the app.
import { QuestionBank } from '../../src/features/question-bank';
import { addSampleHistory } from '../addSampleHistory';
import { createBrowserDevice } from './createBrowserDevice';
import { previewBankSource } from './previewBankSource';

void addSampleHistory(
  createBrowserDevice(),
  new QuestionBank(previewBankSource),
  {
    answerCount: 480,
    dayCount: 28,
  },
).then(() => window.location.replace('/'));
