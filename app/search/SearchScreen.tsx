import { type ReactElement, useState } from 'react';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const trimmedQuery = query.trim();
  return (
    <Screen
      header={
        <>
          <Header>
            <SearchField query={query} onChange={setQuery} />
          </Header>
          <ConnectionBanner />
        </>
      }
    >
      {/* The key resets the scroll position for each query. */}
      <ScrollContent key={trimmedQuery} keyboardDismissMode="on-drag">
        {trimmedQuery === '' ? (
          <SearchSuggestions />
        ) : (
          <SearchResultList query={trimmedQuery} onClear={() => setQuery('')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
