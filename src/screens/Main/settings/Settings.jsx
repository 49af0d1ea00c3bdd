import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";
import Button from "@components/Button";
import StyledText from "@components/StyledText";
import Segments from "@components/fields/Segments";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import routes from "@config/routes";
import { DISCLAIMER, DOLLAR_SIGNS } from "@core";
import { useBackup } from "@hooks/useBackup";
import { useFocusedSelector } from "@hooks/useFocusedSelector";
import { useSave } from "@hooks/useSave";
import { findDamaged } from "@redux/thunks/backupThunks";
import {
  selectDollarSign,
  selectLastBackup,
  selectSubscriptionText,
} from "@redux/selectors";
import { saveSettings } from "@redux/thunks/settingsThunks";
import SheetRows from "../sheets/SheetRows";
import TroubleNotice from "../storage/TroubleNotice";
import ReminderSettings from "./ReminderSettings";

const SIGN_OPTIONS = DOLLAR_SIGNS.map((sign) => ({ value: sign, label: sign }));

const Settings = ({ navigation }) => {
  const dispatch = useDispatch();
  const save = useSave();
  const { exportAll, importAll, eraseAll, exportDamagedBytes } = useBackup();
  const dollarSign = useFocusedSelector(selectDollarSign);
  const subscription = useFocusedSelector(selectSubscriptionText);
  const lastBackup = useFocusedSelector(selectLastBackup);
  const [hasDamaged, setHasDamaged] = useState(false);

  useFocusEffect(
    useCallback(() => {
      // When the check itself fails, the row is offered anyway.
      dispatch(findDamaged())
        .then(
          (found) => found.length > 0,
          () => true,
        )
        .then(setHasDamaged);
    }, [dispatch]),
  );

  return (
    <Page title="Settings" isTab>
      <PageScroll>
        <TroubleNotice />
        <MenuRow
          label="Subscription"
          detail={subscription}
          onPress={() => navigation.navigate(routes.paywall)}
        />
        <Section title="Display">
          <Segments
            label="Dollar sign"
            options={SIGN_OPTIONS}
            value={dollarSign}
            onChange={(sign) => save(saveSettings, { dollarSign: sign })}
          />
          <StyledText look="caption">
            Every figure is in US dollars. This changes only the sign.
          </StyledText>
        </Section>
        <Section title="Reminders">
          <ReminderSettings />
        </Section>
        <Section title="Spreadsheets">
          <SheetRows />
        </Section>
        <Section title="Your data">
          <StyledText look="muted">
            This device holds the only copy. Export a backup now and then.
          </StyledText>
          <MenuRow
            label="Export backup"
            detail={lastBackup}
            onPress={exportAll}
          />
          <MenuRow label="Import backup" onPress={importAll} />
          {hasDamaged && (
            <MenuRow
              label="Export damaged data"
              detail="What could not be loaded, exactly as it was stored"
              onPress={exportDamagedBytes}
            />
          )}
          <Button look="danger" label="Erase all data" onPress={eraseAll} />
        </Section>
        <Section title="Disclaimer">
          <StyledText look="muted">{DISCLAIMER}</StyledText>
        </Section>
      </PageScroll>
    </Page>
  );
};

export default Settings;
