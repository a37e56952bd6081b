import type { AppConfig } from '../application/AppConfig';
import { createServiceContext } from './createServiceContext';

export const [AppConfigProvider, useAppConfig] =
  createServiceContext<AppConfig>('AppConfig');
