export const PRO_FEATURES = {
  drill: {
    title: '分野別ドリル',
    description:
      '分野やテーマを選び、全年度から苦手な問題の順に解けます。本番で選ばないテーマは外せます。',
  },
  review: {
    title: '復習リスト',
    description:
      '間違えた問題と保存した問題を自動で集めます。2回続けて正解すると、リストから外れます。',
  },
  analysis: {
    title: '弱点分析と予想得点',
    description:
      '分野ごとの正答率から、今の予想得点と、選択問題で選ぶべきテーマがわかります。',
  },
  mission: {
    title: '今日のミッション',
    description:
      'モグ監督が、復習・苦手分野・新しい問題から、あなた用の10問を毎日選びます。',
  },
  simulator: {
    title: '模擬試験',
    description:
      '本番と同じ制限時間と選択ルールで解き、合格ラインとの差と時間配分を確かめられます。',
  },
  studyLog: {
    title: '学習記録',
    description:
      '学習した日と解いた問題数をカレンダーに残し、年度ごとの進み具合を見られます。',
  },
};

export type ProFeature = keyof typeof PRO_FEATURES;
