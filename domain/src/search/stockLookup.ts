import type { Pack } from '../contract/catalogue';
import type { IndexedProduct, SearchIndex } from './searchIndex';

const STOCK_STATES = { unknown: 0, inStock: 1, outOfStock: 2 };

/** One city's stock at one moment. Create a new lookup when the stock changes. */
export interface StockLookup {
  isPackInStock: (pack: Pack) => boolean;
  /** Indexed by `IndexedProduct.sortOrder` and filled on demand. */
  productStates: Uint8Array;
}

export function createStockLookup(
  index: SearchIndex,
  isPackInStock: StockLookup['isPackInStock'],
): StockLookup {
  return { isPackInStock, productStates: new Uint8Array(index.productCount) };
}

export function isProductInStock(
  { isPackInStock, productStates }: StockLookup,
  product: IndexedProduct,
): boolean {
  if (productStates[product.sortOrder] === STOCK_STATES.unknown) {
    const isInStock = product.packs.some(({ pack }) => isPackInStock(pack));
    productStates[product.sortOrder] = isInStock ? STOCK_STATES.inStock : STOCK_STATES.outOfStock;
  }
  return productStates[product.sortOrder] === STOCK_STATES.inStock;
}
