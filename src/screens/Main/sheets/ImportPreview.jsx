import { View } from "react-native";
import Button from "@components/Button";
import Notice from "@components/cards/Notice";
import Section from "@components/Section";
import ShowMoreList from "@components/ShowMoreList";
import StyledText from "@components/StyledText";
import ImportPage from "./ImportPage";
import PreviewRow from "./PreviewRow";

const FIRST_SHOWN = 12;

const renderCurrency = (row, at) => <PreviewRow key={at} {...row} />;

const renderLeftOut = ({ text, reason }, at) => (
  <View key={at}>
    <StyledText>{text}</StyledText>
    <StyledText look="caption">{reason}</StyledText>
  </View>
);

const ImportPreview = ({ preview, onImport, onStartAgain }) => {
  const { added, matched, leftOut, action, summary } = preview;
  const lists = [
    ["New currencies", "new currencies", added, renderCurrency],
    ["Added to your currencies", "currencies", matched, renderCurrency],
    ["Left out", "left out", leftOut, renderLeftOut],
  ].filter(([, , items]) => items.length);
  const startAgain = (
    <Button look="quiet" label="Start again" onPress={onStartAgain} />
  );

  return (
    <ImportPage
      footer={
        action ? <Button label={action} onPress={onImport} /> : startAgain
      }
    >
      <Notice
        title={action ? "Check before you import" : "Nothing new to import"}
        text={summary}
      />
      {lists.map(([title, noun, items, renderItem]) => (
        <Section key={title} title={title}>
          <ShowMoreList
            items={items}
            count={FIRST_SHOWN}
            noun={noun}
            renderItem={renderItem}
          />
        </Section>
      ))}
      {action ? startAgain : null}
    </ImportPage>
  );
};

export default ImportPreview;
