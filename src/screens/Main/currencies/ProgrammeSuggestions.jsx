import { useWatch } from "react-hook-form";
import { AddIcon } from "@assets/icons";
import MenuRow from "@components/MenuRow";
import { programmeTexts, readTypedName } from "@core";

const ProgrammeSuggestions = ({ form }) => {
  const [name, programme] = useWatch({
    control: form.control,
    name: ["name", "programme"],
  });

  const choose = (listed) => {
    form.fill({
      name: listed.name,
      ...programmeTexts(form.getValues(), listed),
    });
    form.setFocus("balance");
  };

  return readTypedName({ name, programme }).suggestions.map((listed) => (
    <MenuRow
      key={listed.name}
      label={listed.name}
      Icon={AddIcon}
      onPress={() => choose(listed)}
    />
  ));
};

export default ProgrammeSuggestions;
