export const typeAll = async (app, fields) => {
  for (const [label, text] of Object.entries(fields))
    await app.type(label, text);
};

export const pressAll = async (app, ...names) => {
  for (const name of names) await app.press(name);
};

export const seeAll = async (app, ...texts) => {
  for (const text of texts) await app.see(text);
};

export const acceptDisclaimer = (app) =>
  pressAll(app, "Next", "Next", "Accept and start");

export const openTrip = async (app, options) => {
  await app.start(options);
  await pressAll(app, "Trips", "Tokyo");
};

export const addCurrency = async (app, fields) => {
  await app.press("Add currency");
  await typeAll(app, {
    Name: "Sky Miles Club",
    "Current balance": "40,000",
    "Cents per point": "1.5",
    ...fields,
  });
};

export const addTrip = async (app, fields) => {
  await pressAll(app, "Trips", "Add trip");
  await typeAll(app, {
    Name: "Tokyo",
    "Award price": "60k",
    "Cash price": "$1,400",
    ...fields,
  });
};

export const addUpdate = async (app, balance, date) => {
  await app.press("Update balance");
  await typeAll(app, { "New balance": balance, ...(date && { Date: date }) });
  await app.press("Save");
};
