import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { withFeedLock } from '../../feed/changes';
import { saveFoods, type FoodInput } from '../../feed/foods';
import type { ConsoleContext } from '../console-context';
import { sendCsv } from '../csv-download';
import { computeFingerprint } from '../fingerprint';
import { BYTES_PER_MEGABYTE, readTextFields, type FormErrors } from '../http/forms';
import { redirectWithNotice } from '../http/rendering';
import { createFoodInput } from './food-changes';
import { CSV_COLUMN_NAMES, MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from './food-csv';
import type { FoodListLoader } from './food-list';
import { createFoodViewHelpers, getFoodCategoryName } from './food-view';
import { planImport, type CellError, type ImportPlan } from './import-plan';

type Rejection = { plan: ImportPlan; errors: FormErrors };

const MAX_CSV_BYTES = MAX_CSV_MEGABYTES * BYTES_PER_MEGABYTE;

function sendFoodCsv(reply: FastifyReply, fileName: string, foods: FoodInput[]): FastifyReply {
  const { strings, language } = reply.request;
  const header = CSV_COLUMN_NAMES.map((name) => strings.foods.fields[name]);
  const rows = foods.map((food) =>
    CSV_COLUMN_NAMES.map((name) =>
      name === 'category' ? getFoodCategoryName(food.category, language) : food[name],
    ),
  );
  return sendCsv(reply, fileName, [header, ...rows]);
}

function renderUploadForm(
  reply: FastifyReply,
  state: { errors?: FormErrors; cellErrors?: CellError[] },
): FastifyReply {
  return reply.view('foods/import', {
    ...createFoodViewHelpers(reply.request.language),
    maxMegabytes: MAX_CSV_MEGABYTES,
    maxRowCount: MAX_CSV_ROW_COUNT,
    ...state,
  });
}

/** The preview carries the file itself, so the console keeps no state between the two steps. */
function renderPlan(
  reply: FastifyReply,
  bytes: Buffer,
  plan: ImportPlan,
  errors: FormErrors = {},
): FastifyReply {
  if (plan.kind === 'fileError') {
    return renderUploadForm(reply.code(422), { errors: { csvFile: plan.message } });
  }
  if (plan.kind === 'cellErrors') {
    return renderUploadForm(reply.code(422), { cellErrors: plan.cellErrors });
  }
  return reply.view('foods/import-preview', {
    ...createFoodViewHelpers(reply.request.language),
    plan,
    errors,
    encodedFile: bytes.toString('base64url'),
    version: computeFingerprint(plan.changes),
  });
}

export function registerFoodImportRoutes(
  server: FastifyInstance,
  { database }: ConsoleContext,
  loadFoodList: FoodListLoader,
): void {
  async function previewImport(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const { strings } = request;
    const part = await request.file({ limits: { fileSize: MAX_CSV_BYTES, files: 1 } });
    const bytes = await part?.toBuffer();
    if (!bytes || !part?.filename) {
      return renderUploadForm(reply.code(422), {
        errors: { csvFile: strings.foodImport.fileRequired },
      });
    }
    if (part.file.truncated) {
      const errors = { csvFile: strings.validation.fileTooLarge(MAX_CSV_MEGABYTES) };
      return renderUploadForm(reply.code(413), { errors });
    }
    return renderPlan(reply, bytes, planImport(bytes, await loadFoodList(database), strings));
  }

  async function applyImport(
    { body, strings }: FastifyRequest,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const values = readTextFields(body, ['encodedFile', 'version', 'confirmation']);
    const bytes = Buffer.from(values.encodedFile, 'base64url');

    const rejection = await withFeedLock<Rejection | null>(database, async (transaction) => {
      const plan = planImport(bytes, await loadFoodList(transaction), strings);

      if (plan.kind !== 'changes' || values.version !== computeFingerprint(plan.changes)) {
        return { plan, errors: { form: strings.foodImport.stalePreview } };
      }
      const hasWarnings = plan.changes.some((change) => change.warnings.length > 0);
      if (hasWarnings && values.confirmation !== values.version) {
        return { plan, errors: { form: strings.foodImport.confirmationRequired } };
      }
      await saveFoods(transaction, plan.changes.map(createFoodInput));
      return null;
    });

    return rejection
      ? renderPlan(reply.code(409), bytes, rejection.plan, rejection.errors)
      : redirectWithNotice(reply, '/foods', 'imported');
  }

  server.get('/foods/template.csv', (_request, reply) =>
    sendFoodCsv(reply, 'miqdar-foods-template.csv', []),
  );

  server.get('/foods/export.csv', async (_request, reply) => {
    const { entriesById } = await loadFoodList(database);
    const entries = [...entriesById.values()].filter(({ status }) => status !== 'unpublished');
    return sendFoodCsv(
      reply,
      'miqdar-foods.csv',
      entries.map(({ food }) => food),
    );
  });

  server.get('/foods/import', (_request, reply) => renderUploadForm(reply, {}));

  // Base64 makes the file a third larger when the preview submits it again.
  server.post('/foods/import', { bodyLimit: 1.5 * MAX_CSV_BYTES }, (request, reply) =>
    request.isMultipart() ? previewImport(request, reply) : applyImport(request, reply),
  );
}
