import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import PagedList from '../ui/PagedList';
import SectionLabel from '../ui/SectionLabel';
import Stack from '../ui/Stack';
import ActiveShowCard from './ActiveShowCard';
import DeleteShowDialog from './DeleteShowDialog';
import ShowCard from './ShowCard';
import ShowMenu from './ShowMenu';

/** Lists { title, shows } sections; title is optional. Each card opens its show's menu. */
export default function ShowList({ sections, header, footer }) {
  const [menuShow, setMenuShow] = useState(null);
  const [showToDelete, setShowToDelete] = useState(null);
  const rows = sections.flatMap(({ title, shows }) =>
    shows.map((show, index) => ({ show, sectionTitle: index === 0 ? title : undefined })),
  );

  function renderRow({ item: { show, sectionTitle } }) {
    const CardComponent = show.isActive ? ActiveShowCard : ShowCard;
    return (
      <Stack gap="md" style={styles.row}>
        {sectionTitle && <SectionLabel title={sectionTitle} />}
        <CardComponent show={show} onPress={() => setMenuShow(show)} />
      </Stack>
    );
  }

  return (
    <>
      <PagedList
        data={rows}
        keyExtractor={({ show }) => show.id}
        getItemType={({ show }) => (show.isActive ? 'active' : 'inactive')}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.row}
      />
      {menuShow && (
        <ShowMenu
          show={menuShow}
          onDelete={() => setShowToDelete(menuShow)}
          onClose={() => setMenuShow(null)}
        />
      )}
      {showToDelete && (
        <DeleteShowDialog show={showToDelete} onClose={() => setShowToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
