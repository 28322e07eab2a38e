import {useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, space} from '@/components/ui';
import {useBooks} from '@/hooks/contacts/useContacts';
import {useLabels} from '@/hooks/labels/useLabels';
import {bookIcon} from './bookActions';

/** Chips that narrow the list to one book and one label. */
export default function ContactFilters({bookId, labelId, onChange}) {
    const {data: allBooks} = useBooks();
    const books = allBooks?.length > 1 ? allBooks : [];
    const labels = useLabels('contact');

    const bookIsGone = bookId && allBooks && !books.some(({id}) => id === bookId);
    useEffect(() => {
        if (bookIsGone) onChange({book: undefined});
    }, [bookIsGone, onChange]);

    if (books.length + labels.length === 0) return null;
    const chip = (filter, chosenId, {id, name}) => ({
        label: name,
        selected: id === chosenId,
        onPress: () => onChange({[filter]: id === chosenId ? undefined : id}),
        style: styles.chip,
    });
    return (
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.chips}>
            {books.map((book) => (
                <Chip key={book.id} icon={bookIcon(book)} {...chip('book', bookId, book)} />
            ))}
            {labels.map((label) => (
                <Chip key={label.id} color={label.color} {...chip('label', labelId, label)} />
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: {flexGrow: 0, flexShrink: 0},
    chips: {paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm, gap: space.sm},
    chip: {flexShrink: 0, maxWidth: 220},
});
