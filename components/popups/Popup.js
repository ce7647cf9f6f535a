import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useTranslator from '../../logic/localization/useTranslator';
import {RADIUS, SPACE} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';
import GlyphButton from '../buttons/GlyphButton';
import Label from '../text/Label';
import TextScaleLimit from '../text/TextScaleLimit';
import useModalTurn from './useModalTurn';

/** Shown while mounted. A new `scrollKey` starts its content at the top. */
export default function Popup({
  title,
  scrollKey,
  onClose,
  onShow,
  children,
  testID,
}) {
  const t = useTranslator();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  if (!useModalTurn()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={onShow}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          testID={testID}
          onAccessibilityEscape={onClose}
          style={[
            styles.popup,
            {marginTop: top + 20, marginBottom: bottom + 20},
          ]}>
          <View style={styles.titleBar}>
            <TextScaleLimit>
              <Label role="heading" kind="title" style={styles.title}>
                {title}
              </Label>
            </TextScaleLimit>
            <GlyphButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
              testID={`${testID}.close`}
            />
          </View>
          <ScrollView
            key={scrollKey}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.scrim,
  },
  popup: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 380,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: theme.card,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 5,
    paddingLeft: 14,
    backgroundColor: theme.bar,
  },
  title: {flex: 1},
  content: {padding: 14, gap: SPACE},
}));
