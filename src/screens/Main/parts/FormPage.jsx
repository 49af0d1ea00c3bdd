import Action from "@components/Action";
import Page from "@components/frames/Page";
import Scroll from "@components/frames/Scroll";
import { useDialog } from "@hooks/useDialog";

/** A form with Save at the bottom. `removal` is `{ label, title, message, onConfirm }`, for a record that exists. */
const FormPage = ({ title, form, removal, children }) => {
  const { confirm } = useDialog();

  const handleRemove = async () => {
    if (
      await confirm({
        title: removal.title,
        message: removal.message,
        action: "Delete",
      })
    )
      await removal.onConfirm();
  };

  return (
    <Page title={title} footer={<Action label="Save" onPress={form.submit} />}>
      <Scroll>
        {children}
        {removal ? (
          <Action look="danger" label={removal.label} onPress={handleRemove} />
        ) : null}
      </Scroll>
    </Page>
  );
};

export default FormPage;
