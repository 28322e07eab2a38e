import {QueryState, Screen} from '@/components/ui';

/** For a screen that cannot be drawn, header and all, before its query has data. */
export default function WhenLoaded({query, title, back, children}) {
    if (query.data !== undefined) return children(query.data);
    return (
        <Screen scroll back={back} title={title}>
            <QueryState query={query} />
        </Screen>
    );
}
