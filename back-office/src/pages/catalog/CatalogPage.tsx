/** The products that the network sells, and the switches of their operators. */
import { Button, Stack, Tabs } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page } from '../../components';
import { ExportCatalogButton } from './ExportCatalogButton';
import { OperatorList } from './OperatorList';
import { ProductDialog } from './ProductDialog';
import { ProductList } from './ProductList';

export function CatalogPage() {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page
      title={t('navigation.catalog')}
      subtitle={t('catalog.subtitle')}
      actions={
        <>
          <ExportCatalogButton label={t('catalog.export')} />
          <Button
            component={Link}
            to="/catalog/import"
            variant="outline"
            leftSection={<Upload size={18} />}
          >
            {t('catalog.import.open')}
          </Button>
          <Button onClick={() => setIsAdding(true)}>
            {t('catalog.newProduct')}
          </Button>
        </>
      }
    >
      <Tabs defaultValue="products" keepMounted={false}>
        <Tabs.List mb="md">
          <Tabs.Tab value="products" h={44} fw={600}>
            {t('catalog.products')}
          </Tabs.Tab>
          <Tabs.Tab value="operators" h={44} fw={600}>
            {t('catalog.operators.title')}
          </Tabs.Tab>
        </Tabs.List>
        <Tabs.Panel value="products">
          <Stack>
            <ProductList />
          </Stack>
        </Tabs.Panel>
        <Tabs.Panel value="operators">
          <OperatorList />
        </Tabs.Panel>
      </Tabs>
      {isAdding && <ProductDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
