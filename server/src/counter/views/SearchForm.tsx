import type { FC } from 'hono/jsx';
import { buildPagePath } from '../pagePaths';

interface SearchFormProps {
  path: string;
  selectedId?: string;
  name: string;
  label: string;
  value: string;
  inputMode: 'numeric' | 'search';
}

export const SearchForm: FC<SearchFormProps> = ({
  path,
  selectedId,
  name,
  label,
  value,
  inputMode,
}) => (
  <form class="row search-form" role="search" action={path}>
    {selectedId && <input type="hidden" name="pharmacy" value={selectedId} />}
    <input
      type="search"
      name={name}
      value={value}
      aria-label={label}
      placeholder={label}
      inputmode={inputMode}
      autocomplete="off"
    />
    <button class="button">Найти</button>
    {value && (
      <a class="button plain" href={buildPagePath(path, selectedId)}>
        Сбросить
      </a>
    )}
  </form>
);
