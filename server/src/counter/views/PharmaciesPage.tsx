import type { CounterPharmacy } from '@medunitsa/domain/contract/counter';
import type { FC } from 'hono/jsx';
import { buildPagePath } from '../pagePaths';
import type { PageScope } from '../pageScope';
import { PageLayout } from './PageLayout';
import { PharmacyBadges } from './PharmacyBadges';
import { SearchForm } from './SearchForm';

interface PharmaciesPageProps {
  scope: PageScope;
  pharmacies: CounterPharmacy[];
  searchText: string;
}

export const PharmaciesPage: FC<PharmaciesPageProps> = ({ scope, pharmacies, searchText }) => (
  <PageLayout pageId="pharmacies" scope={scope}>
    <SearchForm
      path="/counter/pharmacies"
      selectedId={scope.selectedId}
      name="q"
      label="Улица, название или код"
      value={searchText}
      inputMode="search"
    />
    {pharmacies.length === 0 ? (
      <p class="empty">Таких аптек нет. Попробуйте ввести только улицу.</p>
    ) : (
      <ul class="card pharmacy-list">
        {pharmacies.map((pharmacy) => (
          <li>
            <a class="pharmacy-row" href={buildPagePath('/counter', pharmacy.id)}>
              <div>
                <p class="title">
                  {pharmacy.cityName}, {pharmacy.address}
                </p>
                <p class="secondary">
                  {pharmacy.name} · код {pharmacy.id}
                </p>
              </div>
              <PharmacyBadges pharmacy={pharmacy} now={scope.now} />
            </a>
          </li>
        ))}
      </ul>
    )}
  </PageLayout>
);
