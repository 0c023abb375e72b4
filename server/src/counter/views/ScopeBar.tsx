import type { CounterPharmacy } from '@medunitsa/domain/contract/counter';
import type { FC } from 'hono/jsx';
import type { PageScope } from '../pageScope';
import { PharmacyBadges } from './PharmacyBadges';

const PauseForm: FC<{ pharmacy: CounterPharmacy }> = ({ pharmacy: { id, areOrdersPaused } }) => (
  <form
    method="post"
    action="/counter/pause"
    data-success-message={
      areOrdersPaused ? 'Аптека снова принимает заказы' : 'Новые заказы не принимаются'
    }
  >
    <input type="hidden" name="pharmacyId" value={id} />
    <input type="hidden" name="isPaused" value={String(!areOrdersPaused)} />
    <button class="button">
      {areOrdersPaused ? 'Возобновить заказы' : 'Приостановить заказы'}
    </button>
  </form>
);

/** Polled by the page's script, which reads the summary of new orders from its attributes. */
export const ScopeBar: FC<{ scope: PageScope }> = ({ scope }) => {
  const { pharmacy, keyPharmacyCount } = scope;
  return (
    <div
      id="scope-bar"
      class="card pharmacy-row"
      data-new-order-count={scope.newOrderCount}
      data-latest-revision={scope.latestRevision}
    >
      {pharmacy ? (
        <>
          <div>
            <p class="title">{pharmacy.name}</p>
            <p class="secondary">
              {pharmacy.cityName}, {pharmacy.address}
            </p>
          </div>
          <PharmacyBadges pharmacy={pharmacy} now={scope.now} />
          <div class="row">
            {!pharmacy.isClosed && <PauseForm pharmacy={pharmacy} />}
            {keyPharmacyCount > 1 && (
              <a class="button" href="?">
                Все аптеки
              </a>
            )}
          </div>
        </>
      ) : (
        <>
          <p class="title">Все аптеки: {keyPharmacyCount}</p>
          <a class="button" href="/counter/pharmacies">
            Выбрать одну
          </a>
        </>
      )}
    </div>
  );
};
