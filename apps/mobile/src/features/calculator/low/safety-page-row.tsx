import type { ReactNode } from 'react';
import { openSafetyPage, SAFETY_TOPICS, type SafetyTopic } from '../../../components/safety-topics';
import { ListRow } from '../../../ui';

export function SafetyPageRow({ topic, title }: { topic: SafetyTopic; title: string }): ReactNode {
  return <ListRow {...SAFETY_TOPICS[topic]} title={title} onPress={() => openSafetyPage(topic)} />;
}
