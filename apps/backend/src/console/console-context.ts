import type { Database } from '../database/connection';
import type { ConsoleConfig } from './console-config';

export type ConsoleContext = { database: Database; config: ConsoleConfig };
