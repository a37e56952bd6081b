export { Glossary } from './application/Glossary';
export { TermSheet } from './components/TermSheet';
export type { GlossaryTerm } from './domain/GlossaryTerm';
export { GlossaryProvider, useGlossary } from './hooks/useGlossary';
export { GlossaryScreen } from './screens/GlossaryScreen';
