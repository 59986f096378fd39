import type { MessageRequest, RegistrationRequest } from '@miqdar/api-contract';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../apps/backend/src/database/connection';
import {
  createArticle,
  publishArticle,
  type ArticleInput,
} from '../../apps/backend/src/feed/articles';
import type { FoodInput } from '../../apps/backend/src/feed/foods';
import type { VideoInput } from '../../apps/backend/src/feed/videos';

export function createArticleInput(overrides: Partial<ArticleInput> = {}): ArticleInput {
  return { title: 'Title', bodyMarkdown: 'Body', category: 'lows', language: 'en', ...overrides };
}

export async function createPublishedArticle(
  database: Database,
  overrides: Partial<ArticleInput> = {},
): Promise<string> {
  const id = await createArticle(database, createArticleInput(overrides));
  await publishArticle(database, id);
  return id;
}

export function createVideoInput(overrides: Partial<VideoInput> = {}): VideoInput {
  return {
    title: 'Title',
    url: 'https://example.com/video.mp4',
    thumbUrl: 'https://example.com/thumbnail.jpg',
    durationSec: 90,
    language: 'ar',
    ...overrides,
  };
}

export function createFoodInput(overrides: Partial<FoodInput> = {}): FoodInput {
  return {
    id: randomUUID(),
    nameAr: 'طعام',
    nameEn: 'Food',
    category: 'dishes',
    servingLabel: '1 cup',
    servingLabelAr: 'كوب',
    servingG: 100,
    carbsG: 20,
    ...overrides,
  };
}

export function createMessageRequest(): MessageRequest {
  return {
    clientId: randomUUID(),
    name: 'أم يوسف',
    childAge: 7,
    body: 'متى أقيس السكر بعد الرياضة؟',
  };
}

export function createRegistrationRequest(): RegistrationRequest {
  return {
    clientId: randomUUID(),
    name: 'أم يوسف',
    country: 'EG',
    relation: 'parent',
    childBirthYear: 2018,
    phone: '+201001234567',
    consent: true,
  };
}
