import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildSaleRequest, PIN_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();
let admin;

beforeAll(async () => {
  admin = await server.createAdmin();
});

function buildProductBody(fields = {}) {
  return {
    provider_code: `CODE-${randomUUID().slice(0, 8)}`,
    category_id: 'airtime',
    operator_name: 'Tigo',
    name: 'Paquete 7 días',
    input_type: 'phone',
    face_value_minor: 10_000,
    unit_cost_minor: 9_300,
    ...fields,
  };
}

function patchProduct({ id }, body) {
  return admin.api.products.updateProduct({ params: { id }, body });
}

async function findInCatalog({ id }) {
  const { products } = await admin.api.catalog.getCatalog();
  return products.find(product => product.id === id);
}

async function listProductIds(query) {
  const { items } = await admin.api.products.listProducts({ query });
  return items.map(product => product.id);
}

describe('POST /admin/products', () => {
  test('adds a product that sells at its unit cost', async () => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    const product = await admin.api.products.createProduct({
      body: buildProductBody(),
    });

    await shop.api.sales.createSale(buildSaleRequest(product));

    expect(await shop.getBalance()).toBe(40_700);
  });

  test('rejects a unit cost above the face value', async () => {
    const body = buildProductBody({ unit_cost_minor: 10_001 });

    await expect(
      admin.api.products.createProduct({ body }),
    ).rejects.toMatchObject({
      code: 'invalid_product',
      details: { field: 'unit_cost_minor' },
    });
  });

  test('rejects a provider code in use', async () => {
    const { provider_code } = await server.createProduct();
    const body = buildProductBody({ provider_code });

    await expect(
      admin.api.products.createProduct({ body }),
    ).rejects.toMatchObject({ code: 'provider_code_taken' });
  });
});

describe('PATCH /admin/products/:id', () => {
  test('changes only the given fields', async () => {
    const product = await server.createProduct({ commission_bps: 100 });

    expect(await patchProduct(product, { discount_bps: 650 })).toMatchObject({
      discount_bps: 650,
      commission_bps: 100,
      prefixes: product.prefixes,
      min_minor: product.min_minor,
    });
  });

  test('validates the changes together with the stored fields', async () => {
    const product = await server.createProduct();

    await expect(
      patchProduct(product, { min_minor: product.max_minor + 1 }),
    ).rejects.toMatchObject({ details: { field: 'max_minor' } });
  });

  test.each([
    { providerAvailable: true, override: false, expected: false },
    { providerAvailable: false, override: true, expected: true },
    { providerAvailable: true, override: null, expected: true },
    { providerAvailable: false, override: null, expected: false },
  ])(
    'available $override with the provider at $providerAvailable gives $expected',
    async ({ providerAvailable, override, expected }) => {
      const product = await server.createProduct({
        provider_available: providerAvailable,
        availability_override: !expected,
      });

      await patchProduct(product, { available: override });

      expect((await findInCatalog(product)).available).toBe(expected);
    },
  );

  test('a retired product leaves the catalog until it is restored', async () => {
    const product = await server.createProduct();

    await patchProduct(product, { retired: true });
    expect(await findInCatalog(product)).toBeUndefined();
    expect(await listProductIds({ status: 'retired' })).toEqual([product.id]);

    await patchProduct(product, { retired: false });
    expect((await findInCatalog(product)).available).toBe(true);
  });

  test('audits the names of the changed fields', async () => {
    const product = await server.createProduct();

    await patchProduct(product, { name: product.name, prefixes: ['300'] });

    const entries = await server.db
      .selectFrom('audit_log')
      .select(['actor_user_id', 'details'])
      .where('subject_id', '=', product.id)
      .execute();
    expect(entries).toMatchObject([
      { actor_user_id: admin.userId, details: { fields: ['prefixes'] } },
    ]);
  });

  test('responds with not_found for an unknown id', async () => {
    await expect(
      patchProduct({ id: randomUUID() }, { available: false }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('PATCH /admin/operators', () => {
  test("switches off every product of one operator and no other's", async () => {
    await server.createProduct({ operator_name: 'WOM' });
    await server.createProduct({ ...PIN_PRODUCT, operator_name: 'WOM' });
    const otherProduct = await server.createProduct();

    const operator = await admin.api.products.switchOperator({
      body: { operator_name: 'WOM', available: false },
    });

    expect(operator).toMatchObject({
      available_count: 0,
      switched_off_count: 2,
    });
    expect((await findInCatalog(otherProduct)).available).toBe(true);
  });
});

describe('GET /admin/products', () => {
  test('search ignores case, accents and word order', async () => {
    const product = await server.createProduct({
      operator_name: 'Móvil Éxito',
      name: 'Año completo',
    });

    expect(await listProductIds({ q: 'ANO exito' })).toEqual([product.id]);
  });

  test('pages follow face value without gaps or repeats', async () => {
    for (const face_value_minor of [30_000, 5_000, 100_000]) {
      await server.createProduct({
        ...PIN_PRODUCT,
        operator_name: 'Xbox',
        face_value_minor,
      });
    }
    const query = { q: 'xbox', limit: 2 };

    const firstPage = await admin.api.products.listProducts({ query });
    const secondPage = await admin.api.products.listProducts({
      query: { ...query, cursor: firstPage.next_cursor },
    });

    const items = [...firstPage.items, ...secondPage.items];
    expect(items.map(item => item.face_value_minor)).toEqual([
      5_000, 30_000, 100_000,
    ]);
  });
});
