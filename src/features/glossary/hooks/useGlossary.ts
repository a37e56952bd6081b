import { createServiceContext } from '../../../shared/context/createServiceContext';
import type { Glossary } from '../application/Glossary';

export const [GlossaryProvider, useGlossary] =
  createServiceContext<Glossary>('Glossary');
