import type { CategoryId, ValidSaleInput } from '@ramal/core';
import { ProductListScreen } from '../../screens/sales/ProductListScreen';
import { SaleFormScreen } from '../../screens/sales/SaleFormScreen';
import { SaleResultScreen } from '../../screens/sales/SaleResultScreen';
import { MainStack } from '../MainStack';

export type SaleParamList = {
  ProductList: { categoryId: CategoryId };
  /** `prefill` repeats an earlier sale's input. */
  SaleForm: { productId: string; prefill?: Partial<ValidSaleInput> };
  SaleResult: { clientRequestId: string };
};

export const saleRoutes = (
  <MainStack.Group>
    <MainStack.Screen name="ProductList" component={ProductListScreen} />
    <MainStack.Screen name="SaleForm" component={SaleFormScreen} />
    <MainStack.Screen
      name="SaleResult"
      component={SaleResultScreen}
      options={{ animation: 'fade' }}
    />
  </MainStack.Group>
);
