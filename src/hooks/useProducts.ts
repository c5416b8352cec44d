import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import type { Product } from '../services/billing';

export type Products = Product[] | 'loading' | 'failed';

export function useProducts(): { products: Products; retry(): void } {
    const { billing } = useServices();
    const [products, setProducts] = useState<Products>('loading');
    const isLoading = products === 'loading';

    useEffect(() => {
        if (isLoading) billing.getProducts().then(setProducts, () => setProducts('failed'));
    }, [billing, isLoading]);

    return { products, retry: () => setProducts('loading') };
}
