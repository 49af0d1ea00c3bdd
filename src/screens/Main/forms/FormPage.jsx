import Button from "@components/Button";
import Page from "@components/frames/Page";
import PageScroll from "@components/frames/PageScroll";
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
    <Page title={title} footer={<Button label="Save" onPress={form.submit} />}>
      <PageScroll>
        {children}
        {removal ? (
          <Button look="danger" label={removal.label} onPress={handleRemove} />
        ) : null}
      </PageScroll>
    </Page>
  );
};

export default FormPage;
