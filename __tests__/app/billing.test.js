import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Linking } from "react-native";
import { pressAll } from "../journeys/steps";
import { device, isAndroid } from "../support/device";
import { app, letTimePass } from "../support/nativeApp";
import { example, fullExample } from "../support/records";

// The real sandbox, except for the calls that a test replaces.
let mockCalls;
jest.mock("@api/services/billing", () => ({
  openBilling: (services) => {
    const sandbox = jest
      .requireActual("@api/services/billing")
      .openBilling(services);
    return new Proxy(sandbox, {
      get: (real, name) => mockCalls[name] ?? real[name],
    });
  },
}));

const failing = (code) => () =>
  Promise.reject(Object.assign(new Error(code), { code }));

const openPaywall = async (options) => {
  await app.start({ data: example(), ...options });
  await pressAll(app, "Settings", "Subscription");
};

beforeEach(() => {
  mockCalls = {};
});

test.each([
  ["cancelled", "The purchase was cancelled"],
  ["pending", "waiting for approval"],
  ["failed", "The purchase failed"],
])(
  "a %s purchase leaves the free plan, and can be tried again",
  async (code, message) => {
    mockCalls.purchase = failing(code);
    await openPaywall();
    await app.press("Choose monthly");
    await app.see(message);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(message),
    );
    await app.see("You are on the free plan.");
    mockCalls = {};
    await app.press("Choose monthly");
    await app.see("You have Pro");
  },
);

test("a slow purchase disables the buttons, so a double tap buys once", async () => {
  mockCalls.purchase = jest.fn(
    () =>
      new Promise((resolve) =>
        setTimeout(resolve, 5000, {
          isPro: true,
          plan: "yearly",
          expiresAt: "2028-01-06T12:00:00Z",
        }),
      ),
  );
  await openPaywall();
  const button = screen.getByRole("button", { name: "Choose yearly" });
  fireEvent.press(button);
  fireEvent.press(button);
  await letTimePass();
  expect(screen.getByLabelText("Waiting for billing")).toBeOnTheScreen();
  for (const name of ["Choose monthly", "Choose yearly", "Restore", "Manage"])
    expect(screen.getByRole("button", { name })).toBeDisabled();
  await letTimePass(5000);
  expect(mockCalls.purchase).toHaveBeenCalledTimes(1);
  await app.see("You have Pro");
});

test("unreachable billing keeps the stored entitlement until it ends", async () => {
  mockCalls = { restore: failing("failed"), getPlans: failing("failed") };
  await openPaywall({ data: fullExample(), pro: true });
  await app.see("Billing could not be reached");
  await app.see("You have Pro");
  await app.restart("2028-01-02T12:00:00Z");
  await app.press("Trips");
  await app.see("1 trip hidden");
});

test("plans that fail to load can be asked for again", async () => {
  mockCalls.getPlans = failing("failed");
  await openPaywall();
  mockCalls = {};
  await app.press("Load the plans");
  await app.see("$24.99 a year");
});

test("Restore says when there is nothing, and finds a purchase that could not be stored", async () => {
  await openPaywall();
  await app.press("Restore");
  await app.see("There is no active subscription to restore.");
  device.storage.failWhen = ({ kind, keys }) =>
    kind === "write" && keys.includes("entitlement");
  await app.press("Choose monthly");
  await app.see("could not be saved on this device");
  device.storage.failWhen = () => false;
  await app.press("Restore");
  await app.see("You have Pro");
});

test("Manage opens the store's subscription page", async () => {
  await openPaywall();
  await app.press("Manage");
  expect(Linking.openURL).toHaveBeenCalledWith(
    isAndroid
      ? "https://play.google.com/store/account/subscriptions"
      : "https://apps.apple.com/account/subscriptions",
  );
});

test.each([
  ["Choose monthly", false, ({ kind }) => kind === "write"],
  ["Restore", true, ({ kind }) => kind === "write"],
  ["Restore", true, ({ keys }) => keys.includes("sandboxBilling")],
])("%s blames storage when storage fails", async (button, pro, failWhen) => {
  await openPaywall({ pro });
  device.storage.failWhen = failWhen;
  await app.press(button);
  await app.see("This device's storage failed");
  await app.seeNo(/Billing could not|purchase failed/);
});

test("an explanation from Manage is no alert", async () => {
  mockCalls.openManage =
    require("@api/services/subscriptionPage.web").openSubscriptionPage;
  await openPaywall();
  await app.press("Manage");
  const text = screen.getByText(/nothing to cancel/);
  const rolesAround = [];
  for (let node = text; node; node = node.parent)
    rolesAround.push(node.props.role);
  expect(rolesAround).toContain("status");
  expect(rolesAround).not.toContain("alert");
});

test("a store's billing brings its own terms and legal pages", async () => {
  mockCalls.getTerms = async () => ({
    renewal: "Renews until you cancel.",
    links: [{ label: "Privacy policy", url: "https://example.com/privacy" }],
  });
  await openPaywall();
  await app.see("Renews until you cancel.");
  await app.seeNo("sandbox");
  await app.press("Privacy policy");
  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/privacy");
});

test("a subscription that billing withdraws early ended that day", async () => {
  mockCalls.restore = async () => null;
  await openPaywall({ pro: true });
  await app.see("Pro ended on 6 Jan 2027.");
});

const monthlyUntil = (expiresAt) => async () => ({
  isPro: true,
  plan: "monthly",
  expiresAt,
});

test("a pending purchase unlocks Pro once the store approves it", async () => {
  mockCalls.purchase = failing("pending");
  await openPaywall();
  await app.press("Choose monthly");
  mockCalls.restore = monthlyUntil("2027-02-07T12:00:00Z");
  await app.returnToForeground("2027-01-07T12:00:00Z");
  await app.see("You have Pro, on the monthly plan, until 7 Feb 2027.");
});

test("a plan that renewed while the app was closed carries on, and hides nothing", async () => {
  mockCalls.restore = monthlyUntil("2027-02-06T12:00:00Z");
  await app.start({ data: fullExample() });
  mockCalls.restore = monthlyUntil("2027-03-06T12:00:00Z");
  await app.restart("2027-02-10T12:00:00Z");
  await app.seeStored("entitlement", { expiresAt: "2027-03-06T12:00:00Z" });
  await app.press("Trips");
  await app.seeNo("hidden");
  await app.press("Settings");
  await app.see("until 6 Mar 2027");
});

test("Restore brings back a purchase made on another phone", async () => {
  await openPaywall();
  mockCalls.restore = monthlyUntil("2027-01-20T12:00:00Z");
  await app.press("Restore");
  await app.see("You have Pro, on the monthly plan, until 20 Jan 2027.");
});

test("a store page that will not open is told", async () => {
  await openPaywall();
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found"));
  await app.press("Manage");
  await app.see("Billing could not be reached");
});
