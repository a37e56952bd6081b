export const FIELD_LABELS = {
  generalCivil: '土木一般',
  specialisedCivil: '専門土木',
  regulations: '法規',
  commonEngineering: '共通工学',
  constructionManagement: '施工管理法',
};

export type Field = keyof typeof FIELD_LABELS;
export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

export const SECTION_LABELS = {
  engineeringBasics: '工学基礎',
  ...FIELD_LABELS,
  managementSkills: '基礎的な能力',
};

export type SectionId = keyof typeof SECTION_LABELS;

export const TOPIC_LABELS = {
  soilMechanics: '土質力学',
  structuralMechanics: '構造力学',
  hydraulics: '水理学',
  earthwork: '土工',
  concrete: 'コンクリート',
  foundations: '基礎工',
  structures: '構造物',
  rivers: '河川',
  erosionControl: '砂防・地すべり',
  roadPavement: '道路・舗装',
  dams: 'ダム',
  tunnels: 'トンネル',
  coastsAndPorts: '海岸・港湾',
  railways: '鉄道',
  shieldTunnels: 'シールド',
  waterAndSewerage: '上下水道',
  laborStandardsAct: '労働基準法',
  industrialSafetyAct: '労働安全衛生法',
  constructionBusinessAct: '建設業法',
  roadActs: '道路関係法',
  riverAct: '河川法',
  buildingStandardsAct: '建築基準法',
  explosivesAct: '火薬類取締法',
  noiseAct: '騒音規制法',
  vibrationAct: '振動規制法',
  portRegulationsAct: '港則法',
  surveying: '測量',
  contracts: '契約',
  drawings: '設計図',
  constructionMachinery: '建設機械',
  constructionPlanning: '施工計画',
  scheduleControl: '工程管理',
  safetyControl: '安全管理',
  qualityControl: '品質管理',
  environmentalProtection: '環境保全',
  recycling: '建設リサイクル',
};

export type Topic = keyof typeof TOPIC_LABELS;
export const TOPICS = Object.keys(TOPIC_LABELS) as Topic[];
