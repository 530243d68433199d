import {useIntl} from 'react-intl';
import {Linking} from 'react-native';
import {FormSection} from '../../components/forms/FormSection';
import {LinkRow} from '../../components/forms/LinkRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {FONT_CREDITS, LIBRARY_CREDITS, PHOTO_CREDITS} from './credits';
import {messages} from './messages';

const renderCredit = (title: string, license: string, description?: string) => (
  <LinkRow
    key={title}
    title={title}
    description={description}
    detail={license}
    onPress={() => Linking.openURL(`https://spdx.org/licenses/${license}.html`)}
  />
);

export const Licenses = () => {
  const {formatMessage} = useIntl();
  return (
    <ScrollScreen title={formatMessage(messages.title)}>
      <FormSection title={formatMessage(messages.photosSection)}>
        {PHOTO_CREDITS.map(({author, license, works}) =>
          renderCredit(author, license, formatMessage(works)),
        )}
      </FormSection>
      <FormSection title={formatMessage(messages.fontsSection)}>
        {FONT_CREDITS.map(({name, license, author}) =>
          renderCredit(name, license, author),
        )}
      </FormSection>
      <FormSection title={formatMessage(messages.librariesSection)}>
        {LIBRARY_CREDITS.map(({name, license}) => renderCredit(name, license))}
      </FormSection>
    </ScrollScreen>
  );
};
