import { once } from 'node:events';
import { request } from 'node:https';
import { buffer as readBuffer } from 'node:stream/consumers';
import { MAX_CATALOG_ROWS, MAX_UPLOAD_BYTES } from '@ramal/core/admin';
import { beforeAll, describe, expect, test } from 'vitest';
import { COLOMBIAN_NETWORK, MEXICAN_NETWORK } from '../../../dev/networks';
import { PIN_PRODUCT, TV_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createXlsxStream } from '../spreadsheets';

const HEADER = 'Code,Category,Operator,Name,Delivery,Face value,Discount';

function buildCsv(...lines) {
  return Buffer.from(lines.join('\n'));
}

function buildLine(code, faceValue = '30000', discount = '3') {
  return `${code},pins,Netflix,Tarjeta de regalo,PIN,${faceValue},${discount}`;
}

describe('importing a catalog', () => {
  const server = setUpTestServer();
  let admin;

  beforeAll(async () => {
    admin = await server.createAdmin();
  });

  function previewFile(body) {
    return admin.api.catalogFiles.previewCatalogImport({ body });
  }

  function applyFile(body, { fingerprint }) {
    return admin.api.catalogFiles.importCatalog({
      body,
      query: { fingerprint },
    });
  }

  async function importFile(file) {
    return applyFile(file, (await previewFile(file)).plan);
  }

  function findProduct(code) {
    return server.db
      .selectFrom('products')
      .selectAll()
      .where('provider_code', '=', code)
      .executeTakeFirst();
  }

  test('the preview lists additions and changes and saves nothing', async () => {
    await server.createProduct({ ...PIN_PRODUCT, provider_code: 'SAME' });
    await server.createProduct({ ...PIN_PRODUCT, provider_code: 'CHANGED' });
    await server.createProduct({ provider_code: 'UNLISTED' });

    const { plan } = await previewFile(
      buildCsv(
        HEADER,
        buildLine('SAME'),
        buildLine('CHANGED', '30000', '4.5'),
        buildLine('ADDED'),
      ),
    );

    expect(plan.counts).toEqual({
      added_count: 1,
      changed_count: 1,
      unchanged_count: 1,
      unlisted_count: 1,
    });
    expect(plan.changes).toMatchObject([
      {
        row: 3,
        fields: { discount_bps: 450 },
        previous: { discount_bps: 300 },
      },
      { row: 4, fields: { provider_code: 'ADDED' }, previous: null },
    ]);
    expect(await findProduct('ADDED')).toBeUndefined();
  });

  test('reads a Spanish spreadsheet with a title, semicolons and decimal commas', async () => {
    await importFile(
      buildCsv(
        '\ufeffLista de precios;;;;;;;;',
        '',
        'CÓDIGO;categoria;Operador;Nombre;Entrega;Valor mínimo;Valor máximo;Descuento (%);Prefijos',
        '0042;Recargas;Móvil  Éxito;Recarga;Celular;$ 1.000;100.000,00;5,5 %;300, 301',
      ),
    );

    expect(await findProduct('0042')).toMatchObject({
      operator_name: 'Móvil Éxito',
      min_minor: 1_000,
      max_minor: 100_000,
      discount_bps: 550,
      prefixes: ['300', '301'],
      available: true,
    });
  });

  test('an absent column keeps its value and an empty cell clears it', async () => {
    await server.createProduct({
      ...PIN_PRODUCT,
      provider_code: 'PARTIAL',
      description: 'Un mes',
      commission_bps: 100,
      availability_override: false,
    });

    await importFile(
      buildCsv(`${HEADER},Description`, `${buildLine('PARTIAL')},`),
    );

    expect(await findProduct('PARTIAL')).toMatchObject({
      description: '',
      commission_bps: 100,
      available: false,
    });
  });

  test('names the columns that it ignores', async () => {
    const preview = await previewFile(
      buildCsv(`${HEADER},Comission`, `${buildLine('EXTRA')},1`),
    );

    expect(preview.ignored_headers).toEqual(['Comission']);
  });

  test('reports cell, rule and code problems together, by row and column', async () => {
    await server.createProduct({ provider_code: '00777' });

    const preview = await previewFile(
      buildCsv(
        HEADER,
        buildLine('A', '30000', '100'),
        buildLine('B', '10.00.0'),
        buildLine('A'),
        buildLine('777'),
      ),
    );

    expect(preview.plan).toBeNull();
    expect(preview.problems).toEqual([
      {
        row: 2,
        column: 'discount_bps',
        code: 'discount_too_large',
        value: null,
      },
      {
        row: 3,
        column: 'face_value_minor',
        code: 'amount_invalid',
        value: '10.00.0',
      },
      { row: 4, column: 'provider_code', code: 'code_duplicate', value: 'A' },
      { row: 5, column: 'provider_code', code: 'code_similar', value: '00777' },
    ]);
  });

  test('rejects prefixes that the spreadsheet joined into one number', async () => {
    const cells = buildLine('JOINED').split(',');
    const textColumns = HEADER.split(',').map((header, index) => ({
      header,
      type: 'text',
      getValue: () => cells[index],
    }));
    const workbook = createXlsxStream({
      sheetName: 'Catalog',
      columns: [
        ...textColumns,
        { header: 'Prefixes', type: 'integer', getValue: () => 300_301 },
      ],
      batches: [[{}]],
      currency: COLOMBIAN_NETWORK,
      timeZone: COLOMBIAN_NETWORK.time_zone,
    });

    const { problems } = await previewFile(await readBuffer(workbook));

    expect(problems).toMatchObject([
      { column: 'prefixes', code: 'list_invalid' },
    ]);
  });

  test('applies no row of a file that has an invalid one', async () => {
    const { plan } = await previewFile(buildCsv(HEADER, buildLine('VALID')));
    const file = buildCsv(HEADER, buildLine('VALID'), buildLine('ZERO', '0'));

    await expect(applyFile(file, plan)).rejects.toMatchObject({
      code: 'preview_outdated',
    });
    expect(await findProduct('VALID')).toBeUndefined();
  });

  test('does not overwrite an edit made after the preview', async () => {
    const product = await server.createProduct(PIN_PRODUCT);
    const file = buildCsv(
      HEADER,
      buildLine(product.provider_code),
      buildLine('LATE'),
    );
    const { plan } = await previewFile(file);
    await server.updateProduct(product.id, { discount_bps: 200 });

    await expect(applyFile(file, plan)).rejects.toMatchObject({
      code: 'preview_outdated',
    });
    expect((await findProduct(product.provider_code)).discount_bps).toBe(200);
  });

  test("the provider's availability does not outdate a preview", async () => {
    const product = await server.createProduct(PIN_PRODUCT);
    const file = buildCsv(HEADER, buildLine(product.provider_code, '35000'));
    const { plan } = await previewFile(file);
    await server.updateProduct(product.id, { provider_available: false });

    await applyFile(file, plan);

    expect(await findProduct(product.provider_code)).toMatchObject({
      id: product.id,
      face_value_minor: 35_000,
      available: false,
    });
  });

  test('rejects more rows than the limit', async () => {
    const lines = Array.from({ length: MAX_CATALOG_ROWS + 1 }, (_, index) =>
      buildLine(`P${index}`),
    );

    const { problems } = await previewFile(buildCsv(HEADER, ...lines));

    expect(problems).toMatchObject([{ code: 'too_many_rows' }]);
  });

  test('rejects an oversized upload by its Content-Length, before its body is sent', async () => {
    const upload = request(`${server.url}/admin/catalog/preview`, {
      method: 'POST',
      ca: server.certificates.ca,
      headers: {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'application/octet-stream',
        'content-length': MAX_UPLOAD_BYTES + 1,
      },
    });
    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });
});

describe.each([COLOMBIAN_NETWORK, MEXICAN_NETWORK])(
  'an export in $currency',
  network => {
    const server = setUpTestServer({ network });
    const products = [
      {
        discount_bps: 5,
        commission_bps: 1,
        prefixes: ['310'],
        availability_override: true,
      },
      {
        ...TV_PRODUCT,
        provider_code: '001234',
        name: '=1+1',
        availability_override: false,
      },
      {
        ...PIN_PRODUCT,
        face_value_minor: 1_000_050,
        discount_bps: null,
        unit_cost_minor: 999_999,
      },
      {
        ...PIN_PRODUCT,
        description: '“Año” <1> & más; 5,5 %',
        retired_at: new Date(0),
      },
      {
        provider_code: '12345678901234567890',
        name: '01/02/2027',
        discount_bps: 0,
        max_minor: 10 ** 12,
      },
      { discount_bps: 707, commission_bps: 29, prefixes: ['3001234'] },
    ];

    beforeAll(async () => {
      for (const fields of products) {
        await server.createProduct(fields);
      }
    });

    test.each(['en', 'es'])('imports again unchanged in %s', async locale => {
      const { catalogFiles } = (await server.createAdmin()).api;
      const body = await catalogFiles.exportCatalog({ query: { locale } });

      expect(await catalogFiles.previewCatalogImport({ body })).toMatchObject({
        problems: [],
        ignored_headers: [],
        plan: { changes: [], counts: { unchanged_count: products.length } },
      });
    });
  },
);
