import {StyleSheet} from 'react-native';
import {SleeveFan} from '../../components/cover/SleeveFan';

const SLEEVE_SIZE = 116;

const SLEEVES = [
  {albumKey: 'journal:1', translateX: -66, translateY: 10, rotate: '-13deg'},
  {albumKey: 'journal:2', translateX: 66, translateY: 10, rotate: '13deg'},
  {albumKey: 'journal:3', translateX: 0, translateY: -4, rotate: '0deg'},
];

/** Three fanned sleeves, for the empty journal. */
export function CrateArt() {
  return (
    <SleeveFan sleeves={SLEEVES} sleeveSize={SLEEVE_SIZE} style={styles.art} />
  );
}

const styles = StyleSheet.create({
  art: {width: SLEEVE_SIZE, height: SLEEVE_SIZE + 24},
});
